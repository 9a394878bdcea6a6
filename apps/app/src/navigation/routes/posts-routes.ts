import { BlockedUsersScreen } from '@/screens/moderation/BlockedUsersScreen';
import { ModerationScreen } from '@/screens/moderation/ModerationScreen';
import { ComposeScreen } from '@/screens/posts/ComposeScreen';
import { DraftsScreen } from '@/screens/posts/DraftsScreen';
import { MyPostsScreen } from '@/screens/posts/MyPostsScreen';
import { PostScreen } from '@/screens/posts/PostScreen';
import { RelatedPostsScreen } from '@/screens/posts/RelatedPostsScreen';

export const postRoutes = {
  Post: {
    screen: PostScreen,
    linking: 'posts/:postId',
    // A link to another post opens a new screen, so a half-typed reply stays with its own post.
    getId: ({ params }: { params?: { postId?: string } }) => params?.postId,
  },
  RelatedPosts: { screen: RelatedPostsScreen },
  Compose: { screen: ComposeScreen, linking: 'compose' },
  Drafts: { screen: DraftsScreen, linking: 'drafts' },
  MyPosts: { screen: MyPostsScreen, linking: 'my-posts' },
  BlockedUsers: { screen: BlockedUsersScreen, linking: 'blocked-users' },
  Moderation: { screen: ModerationScreen, linking: 'moderation' },
};
