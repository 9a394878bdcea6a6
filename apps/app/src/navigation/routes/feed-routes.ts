import { BlockedUsersScreen } from '@/screens/feed/BlockedUsersScreen';
import { ComposeScreen } from '@/screens/feed/ComposeScreen';
import { DraftsScreen } from '@/screens/feed/DraftsScreen';
import { ModerationScreen } from '@/screens/feed/ModerationScreen';
import { MyPostsScreen } from '@/screens/feed/MyPostsScreen';
import { PostScreen } from '@/screens/feed/PostScreen';
import { RelatedPostsScreen } from '@/screens/feed/RelatedPostsScreen';

export const feedRoutes = {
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
