-- IF NOT EXISTS: pg_restore of an earlier dump leaves this table in place, and yet forgets that this migration ran.
CREATE TABLE IF NOT EXISTS "revocations" (
	"hash" text PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"kept_until" date,
	"noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX IF NOT EXISTS "revocations_noted_at_index" ON "revocations" USING btree ("noted_at");