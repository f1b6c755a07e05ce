import {CommonActions, useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array';
import {useRenameMutation} from '../../../../state/tidyApi';
import type {RenameRequest} from '../../../../storage/tidy/rename';

interface Renaming {
  save(request: RenameRequest): Promise<void>;
  /** Goes ahead with the request whose name was taken. */
  merge(): void;
  /** Forgets the last request's error or warning. */
  reset(): void;
  isSaving: boolean;
  error?: string;
  /** Present when the name was taken. */
  mergeWarning?: string;
}

export const MERGE_EFFECT =
  'Merging keeps every show and plan under one name. This can’t be undone.';

export function useRename({
  onSaved,
  onTaken,
}: {
  onSaved(): void;
  onTaken?(): void;
}): Renaming {
  const navigation = useNavigation();
  const [rename, {data, error, isLoading, originalArgs, reset}] =
    useRenameMutation();

  /** A new name is a new id, so each open page of the old one is pointed at it. */
  const followRename = (oldIds: unknown[], id: string): void =>
    navigation.getState()?.routes.forEach(({key, params}) => {
      if (params && 'id' in params && oldIds.includes(params.id)) {
        navigation.dispatch({...CommonActions.setParams({id}), source: key});
      }
    });

  const save = async (request: RenameRequest): Promise<void> => {
    const {data: result} = await rename(request);
    if (result?.status === 'saved') {
      followRename(compact([request.id, request.twinId]), result.id);
      onSaved();
    } else if (result) {
      onTaken?.();
    }
  };

  return {
    save,
    merge: () => originalArgs && save({...originalArgs, mayMerge: true}),
    reset,
    isSaving: isLoading,
    error: error?.message,
    mergeWarning:
      data?.status === 'taken'
        ? `Your diary already has ${data.by.name}. ${MERGE_EFFECT}`
        : undefined,
  };
}
