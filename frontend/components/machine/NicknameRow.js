import { useState } from 'react';
import Dialog from '@/components/ui/Dialog';
import ListRow from '@/components/ui/ListRow';
import TextField from '@/components/ui/TextField';
import { parseNickname } from '@/domain/machine/nickname';
import { useRuntime, useStoreValue } from '@/hooks/app/useRuntime';

/**
 * The row that shows and edits a machine's nickname.
 * @param {{ machine: import('@/domain/fleet/fleet').LiveMachine }} props
 */
export default function NicknameRow({ machine }) {
  const { stores } = useRuntime();
  const savedNickname = useStoreValue('nicknames', ({ byMachineId }) => byMachineId[machine.id]);
  const [draft, setDraft] = useState(null);
  const { nickname, errorMessage } = parseNickname(draft ?? '');

  function saveNickname() {
    if (errorMessage) return;
    const byMachineId = { ...stores.nicknames.getState().byMachineId, [machine.id]: nickname };
    if (nickname === null) delete byMachineId[machine.id];
    stores.nicknames.setState({ byMachineId });
    setDraft(null);
  }

  return (
    <>
      <ListRow
        icon="pencil"
        title="Nickname"
        caption={savedNickname ? `${machine.hostname} on Vast.ai` : 'Give it a name of your own'}
        onPress={() => setDraft(savedNickname ?? '')}
      />
      {draft !== null && (
        <Dialog
          icon="pencil"
          title="Name this machine"
          confirmButton={{ label: 'Save', onPress: saveNickname }}
          onClose={() => setDraft(null)}
        >
          <TextField
            autoFocus
            label="Nickname"
            placeholder={machine.hostname}
            hint="Used in the app, widgets and statements. Leave it empty to use the Vast.ai name."
            errorMessage={errorMessage}
            returnKeyType="done"
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={saveNickname}
          />
        </Dialog>
      )}
    </>
  );
}
