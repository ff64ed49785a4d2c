import { useRef, useState } from 'react';

import { type Item, itemTitle } from '@gear-tracker/domain';

import { useDialogs } from '@app/components';
import { submitter } from '@app/features/common/submit';
import { useSave } from '@app/features/common/useSave';

import { type ItemForm, itemFormValues } from './itemForm';

interface AddAnother {
  busy: boolean;
  error: string | null;
  run(): Promise<void>;
}

/** Saves a new item and clears the form for the next one from the same shelf. */
export function useAddAnother(form: ItemForm): AddAnother {
  const save = useSave();
  const { toast } = useDialogs();
  const running = useRef(false);
  const [state, setState] = useState<Omit<AddAnother, 'run'>>({
    busy: false,
    error: null,
  });

  async function run(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    let added: Item | undefined;
    const error = await submitter(form, async values => {
      added = await save<Item>('POST', '/items', values);
    })().then(
      () => null,
      (thrown: Error) => thrown.message,
    );
    running.current = false;
    setState({ busy: false, error });
    if (!added) return;
    const { category, locationId, currency } = added;
    form.setFocus('name');
    form.reset(itemFormValues({ category, locationId, currency }));
    toast({ message: `Added ${itemTitle(added)}` });
  }

  return { ...state, run };
}
