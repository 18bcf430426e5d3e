import { useState } from 'react';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { canTotalBySite } from '@/domain/earnings/earningsTable';
import { useAction } from '@/hooks/app/useAction';
import { useSession } from '@/hooks/app/useRuntime';
import { useSites } from '@/hooks/sites/useSites';
import { exportStatement } from '@/runtime/statement/exportStatement';

/**
 * Exports `statement` as one file at a time. A file is unavailable while its figures are missing or
 * newer ones are being fetched.
 * @param {{ statement: import('@/domain/statement/statement').Statement | null, isUpdating: boolean, isUpdatingPayouts: boolean }} props
 */
export default function ExportButtons({ statement, isUpdating, isUpdatingPayouts }) {
  const session = useSession();
  const hasSites = canTotalBySite(useSites());
  const [activeFileKind, setActiveFileKind] = useState(null);
  const exportAction = useAction((fileKind) => {
    setActiveFileKind(fileKind);
    return exportStatement(session, statement, fileKind);
  });

  function renderButton(fileKind, { name, isWaiting = false, ...appearance }) {
    const isBusy = exportAction.isPending && activeFileKind === fileKind;
    return (
      <Button
        variant="secondary"
        {...appearance}
        label={isBusy ? `Creating ${name}…` : `Share ${name}`}
        isBusy={isBusy}
        isDisabled={!statement || isUpdating || isWaiting || exportAction.isPending}
        onPress={() => exportAction.run(fileKind)}
      />
    );
  }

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
      {renderButton('pdf', {
        name: 'PDF',
        icon: 'document-text-outline',
        variant: 'primary',
        isWaiting: isUpdatingPayouts,
      })}
      {renderButton('machineCsv', { name: 'CSV', icon: 'grid-outline' })}
      {renderButton('dailyCsv', {
        name: 'CSV by day',
        icon: 'calendar-outline',
        isWaiting: !statement?.report.byDay,
      })}
      {hasSites && renderButton('siteCsv', { name: 'CSV by site', icon: 'location-outline' })}
    </>
  );
}
