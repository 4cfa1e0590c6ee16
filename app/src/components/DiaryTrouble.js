import { StorageError } from "../services/storage/format";
import { syncNow, useDiaryStatus } from "../stores/diary";
import { ErrorNotice } from "./Notice";
import { useAction } from "./useAction";

/** Says so when the diary on show may not be whole: part of it couldn't be read, stored or fetched. */
export function DiaryTrouble() {
  const error = useDiaryStatus(({ readError, syncError, pulled }) => readError ?? (syncError instanceof StorageError || !pulled ? syncError : null));
  const retry = useAction(syncNow);
  return <ErrorNotice error={error} onRetry={retry.run} />;
}
