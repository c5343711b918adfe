import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { useStores } from '../../state/StoresContext';

export function ClearHistoryButton() {
  const { repository } = useStores().context;
  const [status, setStatus] = useState<'idle' | 'confirming' | 'cleared'>(
    'idle',
  );

  async function clearHistory() {
    await repository.clearHistory();
    setStatus('cleared');
  }

  if (status === 'cleared') {
    return <Notice color="success" message="History cleared" />;
  }
  return (
    <>
      <Button
        variant="danger"
        label="Clear history"
        onPress={() => setStatus('confirming')}
      />
      {status === 'confirming' && (
        <ConfirmDialog
          title="Clear history?"
          description="This removes the list of what you opened, separated and exported. Your projects stay."
          confirmLabel="Clear"
          onConfirm={clearHistory}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
