import { Directory, Paths } from 'expo-file-system';
import { excludeFromBackup } from '../../modules/baycrumb-native';

/** Makes sure that a folder exists in the app's storage and stays out of the phone's backup. */
export function privateFolder(name: string): Directory {
  const folder = new Directory(Paths.document, name);
  folder.create({ idempotent: true });
  excludeFromBackup(folder.uri);
  return folder;
}
