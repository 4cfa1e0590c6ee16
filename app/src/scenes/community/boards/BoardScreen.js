import { useFocusEffect } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import { useState } from "react";
import { Button } from "../../../components/Button";
import { Segments } from "../../../components/Choices";
import { EmptyState } from "../../../components/EmptyState";
import { OfflineBanner } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { refreshCommunityQuietly } from "../../../stores/community";
import { useItemSheet } from "../parts/ItemSheet";
import { MemberNotices } from "../parts/MemberNotices";
import { PagedList } from "../parts/PagedList";
import { usePages } from "../parts/usePages";
import { PostCard } from "./PostCard";

const SORTS = [
  { value: "newest", label: "Newest" },
  { value: "top", label: "Top" },
];

function Posts({ board, offerHelp, navigation }) {
  const [sort, setSort] = useState("newest");
  const pages = usePages(`/boards/${board.id}/posts?sort=${sort}`, "posts");
  const [sheet, select] = useItemSheet(pages.reload);
  const header = (
    <>
      <MemberNotices crisis={offerHelp}>
        <OfflineBanner>You can write a post now, and send it when you're back online.</OfflineBanner>
      </MemberNotices>
      <Text tone="hint">{board.description}</Text>
      <Segments label="Order" options={SORTS} value={sort} onChange={setSort} />
    </>
  );
  const empty = (
    <EmptyState drawing="chat" title="No posts here yet">
      You could be the first. A sentence is enough.
    </EmptyState>
  );
  const draw = (post) => (
    <PostCard post={post} onOpen={() => navigation.navigate("Post", { board, postId: post.id })} onChange={pages.put} onSelect={select} />
  );
  return (
    <>
      <PagedList pages={pages} header={header} empty={empty} draw={draw} />
      {sheet}
    </>
  );
}

/** After posting, `postedId` starts the list afresh at its top, and `offerHelp` says that the post held crisis words. */
export function BoardScreen({ navigation, route }) {
  const { board, postedId, offerHelp } = route.params;
  useFocusEffect(refreshCommunityQuietly);
  return (
    <Screen
      title={board.topic}
      scroll={false}
      footer={<Button label="Write a post" icon={PenLine} onPress={() => navigation.navigate("NewPost", { board })} />}
    >
      <Posts key={postedId} board={board} offerHelp={offerHelp} navigation={navigation} />
    </Screen>
  );
}
