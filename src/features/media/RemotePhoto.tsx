import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useProfile } from '@/auth/profileHooks';
import { translateMessage } from '@/i18n/translate';
import { IconCircle } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import { AuthorizedImage } from './AuthorizedImage';
import { FullScreenModal } from './FullScreenModal';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { ZoomableView } from './ZoomableView';

interface RemotePhotoProps {
  photo: Schemas['PhotoSummary'];
  /** Describes the image, and is the title of the full-screen view. */
  label: string;
  height?: number;
  /** Replaces `height`, for an image of known shape that must not be cropped. */
  aspectRatio?: number;
  /** Loads the full image instead of the thumbnail. */
  isFullSize?: boolean;
  /** Pass false inside another pressable element. */
  canExpand?: boolean;
}

/** A photo from the server. A child gets a placeholder, and makes no request, until approval. */
export function RemotePhoto({
  photo,
  label,
  height = 160,
  aspectRatio,
  isFullSize = false,
  canExpand = true,
}: RemotePhotoProps) {
  const { role } = useProfile();
  const [isExpanded, setIsExpanded] = useState(false);

  if (photo.state === 'rejected') {
    return <PhotoPlaceholder icon={ImageOff} message={translateMessage('media.rejected')} />;
  }
  if (photo.state === 'pending' && role === 'child') return <PhotoPlaceholder />;

  const imageProps = { photo, label };
  const frame = (
    <View
      className="overflow-hidden rounded-field bg-border"
      style={aspectRatio ? { aspectRatio } : { height }}
    >
      <AuthorizedImage
        key={photo.id}
        {...imageProps}
        isThumbnail={!isFullSize}
        // A crop could hide something from the parent who decides on the photo.
        contentFit={photo.state === 'pending' ? 'contain' : 'cover'}
      />
    </View>
  );
  if (!canExpand) return frame;
  return (
    <>
      <Touchable
        aria-label={translateMessage('media.expand', { label })}
        onPress={() => setIsExpanded(true)}
      >
        {frame}
        <View className="absolute bottom-2 right-2">
          <IconCircle icon={Maximize2} tint="surface" size={32} />
        </View>
      </Touchable>
      {isExpanded && (
        <FullScreenModal title={label} onClose={() => setIsExpanded(false)}>
          <ZoomableView>
            <AuthorizedImage {...imageProps} isThumbnail={false} contentFit="contain" />
          </ZoomableView>
        </FullScreenModal>
      )}
    </>
  );
}
