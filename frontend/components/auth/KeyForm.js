import { MarketplaceError } from '@rackyield/core';
import * as Clipboard from 'expo-clipboard';
import { useEffect, useRef, useState } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import TextField from '@/components/ui/TextField';
import { parseApiKey } from '@/domain/auth/apiKey';
import { describeMarketplaceError, REJECTED_KEY_FAILURE } from '@/domain/app/marketplaceFailure';
import { useAction } from '@/hooks/app/useAction';
import { useRuntime } from '@/hooks/app/useRuntime';
import { connectKey } from '@/runtime/auth/authentication';

const SAVE_FAILURE = {
  title: 'The key could not be saved',
  message: 'Check that your phone has free storage, then try again.',
  icon: 'alert-circle',
  needsNewKey: false,
};

function describeConnectError(error) {
  if (!(error instanceof MarketplaceError)) return SAVE_FAILURE;
  // With no earlier success to compare with, any refusal counts against the key.
  return error.kind === 'unauthorized' ? REJECTED_KEY_FAILURE : describeMarketplaceError(error);
}

/**
 * The card that takes an API key, validates it and stores it.
 * @param {{ submitLabel: string, onConnected?: () => void }} props
 */
export default function KeyForm({ submitLabel, onConnected }) {
  const runtime = useRuntime();
  const [text, setText] = useState('');
  const [isKeyVisible, setIsKeyVisible] = useState(false);
  const [inputError, setInputError] = useState(null);
  const attemptRef = useRef(null);
  const connect = useAction(async (apiKey) => {
    attemptRef.current = new AbortController();
    // The new session mounts this form again, so `onSuccess` would be skipped.
    if (await connectKey(runtime, apiKey, attemptRef.current.signal)) onConnected?.();
  });
  // Leaving the form abandons the attempt, so that a slow response cannot change the key later.
  useEffect(() => () => attemptRef.current?.abort(), []);
  const failure = connect.error && describeConnectError(connect.error);

  function changeText(nextText) {
    setText(nextText);
    setInputError(null);
    if (connect.error) connect.reset();
  }

  async function pasteKey() {
    const pastedText = await Clipboard.getStringAsync().catch(() => '');
    if (pastedText.trim()) changeText(pastedText.trim());
    else setInputError('There is nothing to paste. Copy the key first.');
  }

  function submitKey() {
    const { apiKey, errorMessage } = parseApiKey(text);
    setInputError(errorMessage);
    if (apiKey) connect.run(apiKey);
  }

  return (
    <Card>
      <TextField
        label="Vast.ai API key"
        placeholder="Paste your key"
        secureTextEntry={!isKeyVisible}
        autoComplete="off"
        returnKeyType="go"
        value={text}
        errorMessage={inputError}
        onChangeText={changeText}
        onSubmitEditing={submitKey}
      >
        <IconButton isPlain icon="clipboard-outline" label="Paste key" onPress={pasteKey} />
        <IconButton
          isPlain
          icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isKeyVisible ? 'Hide key' : 'Show key'}
          onPress={() => setIsKeyVisible(!isKeyVisible)}
        />
      </TextField>
      {failure && (
        <Banner
          tone={failure.needsNewKey ? 'danger' : 'warning'}
          icon={failure.icon}
          title={failure.title}
          message={failure.message}
          action={failure.needsNewKey ? undefined : { label: 'Retry', onPress: submitKey }}
        />
      )}
      <Button label={submitLabel} onPress={submitKey} isBusy={connect.isPending} />
    </Card>
  );
}
