import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import {
  nameSchema,
  refuse,
  type SignInLinkSent,
  signInSchema,
  signUpSchema,
} from '@gear-tracker/domain';

import { submitter } from '@app/features/common/submit';
import { host } from '@app/platform/host';
import { type Account, useAccount } from '@app/store';
import { readInviteLink, readServerUrl } from '@app/store/account/addresses';
import { isOurServer } from '@app/store/api/isOurServer';

import { type Submission, useSubmission } from './useSubmission';

export type Mode = 'signIn' | 'signUp' | 'link';

const server = z
  .string()
  .refine(
    text => readInviteLink(text)?.serverUrl ?? readServerUrl(text),
    'Enter your server’s address, such as gear.example.com.',
  );

// One shape for all modes, so that switching keeps what was typed.
const schemas = {
  signIn: signInSchema.extend({ server, displayName: z.string() }),
  signUp: signUpSchema.extend({ server, displayName: nameSchema }),
  link: signInSchema.extend({
    server,
    displayName: z.string(),
    password: z.string(),
  }),
};
type Credentials = z.output<typeof schemas.signIn>;

export interface MailedLink extends SignInLinkSent {
  email: string;
}

async function enter(
  account: Account,
  mode: Mode,
  { server: typed, displayName, ...credentials }: Credentials,
): Promise<MailedLink | void> {
  const pasted = readInviteLink(typed);
  const serverUrl =
    host.fixedServerUrl ?? pasted?.serverUrl ?? readServerUrl(typed) ?? '';
  if (serverUrl !== account.state.serverUrl && !(await isOurServer(serverUrl)))
    throw refuse.invalid(
      'server',
      `No Gear Tracker server answered at ${serverUrl}. Check the address and your connection.`,
    );
  const invite = pasted ?? account.state.invite;
  if (mode === 'link') {
    const { email } = credentials;
    const sent = await account.clientFor(serverUrl).callOpen<SignInLinkSent>({
      method: 'POST',
      url: '/auth/magic',
      body: { email },
    });
    await account.change({ invite });
    return { ...sent, email };
  }
  await account.signIn(
    mode === 'signUp'
      ? { url: '/auth/signup', body: { ...credentials, displayName } }
      : { url: '/auth/login', body: credentials },
    serverUrl,
    invite && { ...invite, agreed: true },
  );
}

export function useCredentialsForm(
  mode: Mode,
  onMailed: (link: MailedLink) => void,
): Submission & { form: UseFormReturn<Credentials> } {
  const account = useAccount();
  const { invite, serverUrl, lastEmail } = account.state;
  const form = useForm<Credentials>({
    resolver: zodResolver(schemas[mode]),
    defaultValues: {
      server: serverUrl ?? '',
      displayName: '',
      email: lastEmail,
      password: '',
    },
  });
  useEffect(() => {
    if (invite?.serverUrl) form.setValue('server', invite.serverUrl);
  }, [form, invite]);
  return {
    form,
    ...useSubmission(
      submitter(form, async values => {
        const mailed = await enter(account, mode, values);
        if (mailed) onMailed(mailed);
      }),
    ),
  };
}
