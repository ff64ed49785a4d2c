import './configureZod';

import { type ReactElement, useEffect, useState } from 'react';

import { KitProvider } from '@app/components';
import { AccountGate } from '@app/features/account/AccountGate';
import { StorageFailure } from '@app/features/sync/components/StorageFailure';
import { Workspace } from '@app/navigation/Workspace';
import { Account, AccountContext } from '@app/store';

export default function App(): ReactElement {
  const [account, setAccount] = useState<Account | Error>();
  useEffect(() => void Account.open().then(setAccount, setAccount), []);
  return (
    <KitProvider>
      {account instanceof Account ? (
        <AccountContext value={account}>
          <AccountGate>
            {membership => (
              <Workspace key={membership.memberId} membership={membership} />
            )}
          </AccountGate>
        </AccountContext>
      ) : (
        account && <StorageFailure error={account} />
      )}
    </KitProvider>
  );
}
