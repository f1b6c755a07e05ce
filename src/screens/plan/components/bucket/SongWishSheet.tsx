import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {
  songWishSchema,
  type SongWishDraft,
} from '../../../../domain/plans/bucket';
import {useAddSongWishMutation} from '../../../../state/bucketApi';
import {Button} from '../../../../ui/Button';
import {TextField} from '../../../../ui/form/TextField';
import {Notice} from '../../../../ui/Notice';
import {Sheet} from '../../../../ui/Sheet';
import type {SheetControl} from '../../../../ui/useSheet';
import {ActField} from '../form/ActField';

/** What was typed is still there if the sheet is dismissed and opened again. */
export function SongWishSheet({sheet}: {sheet: SheetControl}): ReactNode {
  const [addWish, adding] = useAddSongWishMutation();
  const form = useForm({
    resolver: zodResolver(songWishSchema),
    defaultValues: {title: '', artist: ''},
  });

  const handleAdd = async (draft: SongWishDraft): Promise<void> => {
    const {error} = await addWish(draft);
    if (!error) {
      sheet.closeThen(() => form.reset());
    }
  };

  return (
    <Sheet {...sheet.props} takesTyping title="A song to hear">
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="title"
          label="Song"
          placeholder="Its title"
          autoCapitalize="words"
        />
        <ActField placeholder="Who should play it?" />
      </FormProvider>
      <Notice message={adding.error?.message} />
      <Button
        label="Add to the list"
        isBusy={adding.isLoading}
        onPress={form.handleSubmit(handleAdd)}
      />
    </Sheet>
  );
}
