import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { CameraIcon, ImageIcon, TrashIcon } from '@/components/icons';
import { useSheet } from '@/components/sheet/SheetContext';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { BookInput } from '@/domain/books/bookInput';
import { UserFacingError } from '@/domain/UserFacingError';
import type { ImageSource } from '@/services/imagePicker/ImagePicker';
import { createId } from '@/state/createId';
import { useServices } from '@/state/RuntimeContext';
import { useCoverPhoto } from '../books/ClubBookCover';
import { reportErrors } from '../common/reportErrors';

const PICKER_ERRORS = {
  cameraUnavailable: "The camera isn't available. Choose a photo from your library",
  unreadable: "That image can't be used as a cover. Try taking a photo",
};

export function CoverField({ clubId, bookId }: { clubId: string; bookId: string }): ReactElement {
  const sheet = useSheet();
  const { imagePicker, externalApps } = useServices();
  const { control, setValue } = useFormContext<BookInput>();
  const [title, coverUrl, coverPhoto] = useWatch({
    control,
    name: ['title', 'coverUrl', 'coverPhoto'],
  });
  const storedPhotoUri = useCoverPhoto(clubId, bookId);
  const uri = (coverPhoto === 'unchanged' ? storedPhotoUri : coverPhoto?.dataUri) ?? coverUrl;

  async function pickPhoto(source: ImageSource): Promise<void> {
    const result = await imagePicker.pickCoverImage(source);
    if (result.status === 'picked') {
      setValue(
        'coverPhoto',
        { imageId: createId(), dataUri: result.dataUri },
        { shouldDirty: true },
      );
    } else if (result.status === 'permissionDenied') {
      sheet.show({
        title: `Longlist can't use your ${source === 'camera' ? 'camera' : 'photos'}`,
        message: 'Allow access in Settings to add a cover photo.',
        buttons: [
          { label: 'Open Settings', onPress: () => reportErrors(externalApps.openSettings()) },
        ],
      });
    } else if (result.status !== 'cancelled') {
      throw new UserFacingError(PICKER_ERRORS[result.status]);
    }
  }

  function removeCover(): void {
    setValue('coverPhoto', null, { shouldDirty: true });
    setValue('coverUrl', null, { shouldDirty: true });
  }

  function showOptions(): void {
    sheet.show({
      title: 'Cover',
      options: [
        {
          label: 'Take a photo',
          icon: CameraIcon,
          onPress: () => reportErrors(pickPhoto('camera')),
        },
        {
          label: 'Choose from library',
          icon: ImageIcon,
          onPress: () => reportErrors(pickPhoto('library')),
        },
        Boolean(uri) && {
          label: 'Remove cover',
          icon: TrashIcon,
          isDestructive: true,
          onPress: removeCover,
        },
      ],
    });
  }

  return (
    <Row gap="lg">
      <BookCover title={title} uri={uri} size="medium" />
      <Column fill align="flex-start">
        <Button
          label={uri ? 'Change cover' : 'Add a cover photo'}
          variant="text"
          isCompact
          icon={CameraIcon}
          onPress={showOptions}
        />
        <Text variant="caption">
          {uri
            ? 'Everyone in the club sees this cover.'
            : "Without one, the cover shows the title's initials."}
        </Text>
      </Column>
    </Row>
  );
}
