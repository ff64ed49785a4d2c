import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { fittingCategory } from '@gear-tracker/domain';

import { PickerModal, Row } from '@app/components';
import { CategoryPicture } from '@app/features/common/CategoryPicture';
import { useSelect } from '@app/store';

import type { ItemForm } from '../itemForm';
import { listProducts } from '../products';

/** Fills the form from the bundled list of common gear. */
export function CatalogRow({ form }: { form: ItemForm }): ReactElement {
  const [open, setOpen] = useState(false);
  const categories = useSelect(state => state.records.categories);
  const [chosenRef, chosenCategory] = useWatch({
    control: form.control,
    name: ['catalogRef', 'category'],
  });
  const options = useMemo(
    () =>
      listProducts().map(product => ({
        id: product.ref,
        title: product.name,
        subtitle: product.category,
        product,
      })),
    [],
  );

  function fill(ref: string | null): void {
    const product = options.find(({ id }) => id === ref)?.product;
    if (!product) return;
    const edit = { shouldDirty: true, shouldValidate: true };
    const own = Array.from(categories.values(), ({ name }) => name);
    for (const field of ['name', 'brand', 'model'] as const)
      form.setValue(field, product[field], edit);
    form.setValue('catalogRef', product.ref, edit);
    form.setValue(
      'category',
      fittingCategory(product.category, [chosenCategory ?? '', ...own]),
      edit,
    );
  }

  return (
    <>
      <Row
        leading={<CategoryPicture category={chosenCategory} />}
        title="Search the catalog"
        subtitle="Fills in name, brand, model and category"
        onPress={() => setOpen(true)}
      />
      <PickerModal
        title="Catalog"
        visible={open}
        options={options}
        value={chosenRef}
        onChange={fill}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
