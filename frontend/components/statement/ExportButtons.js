import { useState } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useAction } from '@/hooks/app/useAction';
import { useSession } from '@/hooks/app/useRuntime';
import { exportStatement } from '@/runtime/statement/exportStatement';

const FORMATS = [
  { format: 'pdf', name: 'PDF', icon: 'document-text-outline', variant: 'primary' },
  { format: 'csv', name: 'CSV', icon: 'grid-outline', variant: 'secondary' },
];

/**
 * Exports `statement` in one format at a time. Disabled while `statement` is null, and while newer
 * figures are being fetched.
 * @param {{ statement: import('@/domain/statement/statement').Statement | null, isUpdating: boolean }} props
 */
export default function ExportButtons({ statement, isUpdating }) {
  const session = useSession();
  const [activeFormat, setActiveFormat] = useState(null);
  const exportAction = useAction((format) => {
    setActiveFormat(format);
    return exportStatement(session, statement, format);
  });
  return (
    <>
      {exportAction.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title="The statement could not be exported"
          message="Check that your phone has free storage, then try again."
        />
      )}
      {FORMATS.map(({ format, name, ...appearance }) => {
        const isBusy = exportAction.isPending && activeFormat === format;
        return (
          <Button
            key={format}
            {...appearance}
            label={isBusy ? `Creating ${name}…` : `Share ${name}`}
            isBusy={isBusy}
            isDisabled={!statement || isUpdating || exportAction.isPending}
            onPress={() => exportAction.run(format)}
          />
        );
      })}
    </>
  );
}
