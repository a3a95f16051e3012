import { useState } from 'react';

import type { ImportFile } from '../../features/importing/parseImportFile';
import { ChooseFileStep } from '../../widgets/importing/ChooseFileStep';
import { CsvImport } from '../../widgets/importing/CsvImport';
import { ExportRestore } from '../../widgets/importing/ExportRestore';
import { ImportDone } from '../../widgets/importing/ImportDone';

type ImportState = ImportFile | { kind: 'done'; eventIds: string[] | null } | null;

export const ImportScreen = () => {
  const [state, setState] = useState<ImportState>(null);
  const finishImport = (eventIds: string[] | null): void => setState({ kind: 'done', eventIds });
  const restartImport = (): void => setState(null);

  switch (state?.kind) {
    case 'csv':
      return (
        <CsvImport
          fileName={state.name}
          table={state.table}
          onImport={finishImport}
          onCancel={restartImport}
        />
      );
    case 'export':
      return (
        <ExportRestore
          diaryExport={state.diaryExport}
          onRestore={() => finishImport(null)}
          onCancel={restartImport}
        />
      );
    case 'done':
      return <ImportDone eventIds={state.eventIds} onUndo={restartImport} />;
    default:
      return <ChooseFileStep onChoose={setState} />;
  }
};
