import type { ReactElement } from 'react';

import { Banner, Page, Spinner, Text } from '@app/components';
import type { Fetched } from '@app/features/common/useFetched';
import type { Pages } from '@app/store';

const Failure = ({
  error,
  retry,
}: {
  error: string;
  retry: () => void;
}): ReactElement => (
  <Banner
    tone="neutral"
    title="This could not be loaded"
    message={error}
    actions={[{ label: 'Try again', onPress: retry }]}
  />
);

export const LoadingPage = ({
  title,
  fetched: { error, retry },
}: {
  title: string;
  fetched: Fetched<unknown>;
}): ReactElement => (
  <Page title={title}>
    {error ? (
      <Failure error={error} retry={retry} />
    ) : (
      <Spinner label="Loading" />
    )}
  </Page>
);

/** Goes under a paged list: that it failed, is on its way, or is empty. */
export function PagesStatus({
  pages,
  empty,
}: {
  pages: Pages<unknown>;
  empty: string;
}): ReactElement | null {
  if (pages.error)
    return <Failure error={pages.error} retry={pages.loadMore} />;
  if (pages.data.length) return null;
  return pages.loading ? (
    <Spinner small label="Loading" />
  ) : (
    <Text tone="secondary" center>
      {empty}
    </Text>
  );
}
