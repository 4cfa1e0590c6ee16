import { useMemo, useRef } from "react";
import { Card } from "../../../components/Card";
import { OfflineBanner } from "../../../components/Notice";
import { Text } from "../../../components/Text";
import { api } from "../../../services/api";
import { Byline, HiddenMark } from "../parts/Byline";
import { Conversation } from "../parts/Conversation";
import { useItemSheet } from "../parts/ItemSheet";
import { PagedList } from "../parts/PagedList";
import { useDraft } from "../parts/useDraft";
import { usePages } from "../parts/usePages";
import { WrittenText } from "../parts/WrittenText";
import { PostCard } from "./PostCard";

function ReplyCard({ reply, onSelect }) {
  return (
    <Card surface="tint" className="ml-4 pt-3">
      <Byline item={reply} targetType="reply" onSelect={onSelect} />
      <HiddenMark item={reply} />
      <WrittenText kind="reply" deleted={!reply.authorHandle}>
        {reply.body}
      </WrittenText>
    </Card>
  );
}

export function PostScreen({ route }) {
  const { board, postId } = route.params;
  const pages = usePages(`/posts/${postId}`, "replies");
  const replies = useMemo(() => [...pages.items].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)), [pages.items]);
  const [sheet, select] = useItemSheet(pages.reload);
  const list = useRef(null);
  const justReplied = useRef(false);
  const post = pages.reply?.post;

  const draft = useDraft("reply", postId, async ({ id, text }) => {
    const reply = await api.post(`/posts/${postId}/replies`, { id, body: text });
    justReplied.current = true;
    pages.put(reply);
    pages.amend((page) => ({ ...page, post: { ...page.post, replyCount: page.post.replyCount + 1 } }));
  });

  function showOwnReply(_width, height) {
    if (justReplied.current) list.current.scrollToOffset({ offset: height });
    justReplied.current = false;
  }

  return (
    <Conversation
      title={board.topic}
      label="Write a reply"
      draft={draft}
      closed={!post && !draft.field.value}
      banner={<OfflineBanner>You can send a reply when you're back online.</OfflineBanner>}
    >
      <PagedList
        ref={list}
        pages={pages}
        items={replies}
        header={post && <PostCard post={post} onChange={(changed) => pages.amend((page) => ({ ...page, post: changed }))} onSelect={select} />}
        empty={
          <Text tone="hint" className="text-center">
            No replies yet. A few kind words can mean a lot.
          </Text>
        }
        draw={(reply) => <ReplyCard reply={reply} onSelect={select} />}
        onContentSizeChange={showOwnReply}
      />
      {sheet}
    </Conversation>
  );
}
