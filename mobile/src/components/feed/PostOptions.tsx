import type { Post } from '@bwalo/core/api/posts';
import { firstName } from '@bwalo/core/rules/text';
import { useState } from 'react';
import { ReportSheet } from '@/components/reports/ReportSheet';
import { useBlock } from '@/hooks/api/players';
import { useDeletePost, useSpeaksFor } from '@/hooks/api/posts';
import { usePlatform } from '@/services/platform';
import { useConfirm } from '@/shared/Confirm';
import { type MenuItem, MenuSheet } from '@/shared/MenuSheet';

export function PostOptions({ post, onClose }: { post: Post; onClose: () => void }) {
  const { id, source, text, photoUrls } = post;
  const { share } = usePlatform().device;
  const isOwn = useSpeaksFor(source.id);
  const confirm = useConfirm();
  const block = useBlock();
  const deletion = useDeletePost();
  const [isReporting, setReporting] = useState(false);

  async function deletePost() {
    const isSure = await confirm({
      title: 'Delete this post?',
      message: `It leaves everyone's feed${photoUrls.length > 0 ? ', photos and all' : ''}. This can't be undone.`,
      action: 'Delete',
      isDestructive: true,
    });
    if (isSure) await deletion.run({ id }, { done: 'Post deleted' });
  }

  if (isReporting) return <ReportSheet target={{ type: 'post', id }} onClose={onClose} />;
  const shared = [`${source.name} on Bwalo:`, text, ...photoUrls].filter(Boolean).join('\n');
  const items: (MenuItem | false)[] = [
    { icon: 'share-variant-outline', label: 'Share', onPress: () => share(shared) },
    isOwn
      ? {
          icon: 'trash-can-outline',
          label: 'Delete post',
          isDestructive: true,
          onPress: deletePost,
        }
      : {
          icon: 'flag-outline',
          label: 'Report post',
          staysOpen: true,
          onPress: () => setReporting(true),
        },
    !isOwn &&
      source.type === 'user' && {
        icon: 'cancel',
        label: `Block ${firstName(source.name)}`,
        isDestructive: true,
        onPress: () => block(source),
      },
  ];
  return <MenuSheet title={`Post by ${source.name}`} items={items} onClose={onClose} />;
}
