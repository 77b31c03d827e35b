export { MyPostsScreen as default } from '@/features/my-posts';
