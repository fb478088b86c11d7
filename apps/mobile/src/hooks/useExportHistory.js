import { useServices } from '../context/ServicesContext';
import { useUser } from '../context/UserContext';
import { formatHistoryCsv } from '../domain/historyCsv';
import { useAction } from './useAction';

/** Returns the action that shares every day, unsent taps included, as a CSV file. */
export function useExportHistory() {
  const { sharing } = useServices();
  const { journey } = useUser();

  return useAction(async () => {
    const days = await journey.loadHistory();
    await sharing.shareFile({
      fileName: `sahar-history-${days.at(-1).date}.csv`,
      mimeType: 'text/csv',
      content: formatHistoryCsv(days),
    });
  });
}
