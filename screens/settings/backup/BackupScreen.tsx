import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { ActionCard } from '../../../components/ActionCard';
import { Banner } from '../../../components/Banner';
import { useExports, useRestore } from '../../../hooks/backup/useBackup';
import { SettingsPage } from '../SettingsPage';
import { describeRefusal } from './backupText';
import { RestoreSheet } from './RestoreSheet';

export function BackupScreen() {
  const { backup, csv } = useExports();
  const { pickedFile, pick, restore, dismissFile } = useRestore();

  return (
    <SettingsPage
      title="Backup"
      introduction="Keep a copy of your data somewhere safe, or take it to a new phone."
    >
      <View className="gap-2.5">
        <ActionCard
          isPrimary
          icon={Share}
          title="Save a backup"
          description="All your data in one file"
          onPress={backup.run}
        />
        <ActionCard
          icon={ArchiveRestore}
          title="Restore a backup"
          description="See what changes first"
          onPress={pick.run}
        />
        {pickedFile && pickedFile.status !== 'valid' && (
          <Banner tone="danger" message={`Nothing was restored. ${describeRefusal(pickedFile)}`} />
        )}
        <ActionCard
          icon={FileSpreadsheet}
          title="Export inventory"
          description="A CSV file for spreadsheets"
          onPress={csv.run}
        />
        <Banner
          message="Anyone who has a backup file can read it. Your phone’s own iCloud or Google backup includes your pantry too."
          className="mt-1.5"
        />
      </View>
      {pickedFile?.status === 'valid' && (
        <RestoreSheet
          candidate={pickedFile}
          isPending={restore.isPending}
          hasFailed={restore.error !== null}
          onRestore={() => restore.run(pickedFile.backup)}
          onClose={dismissFile}
        />
      )}
    </SettingsPage>
  );
}
