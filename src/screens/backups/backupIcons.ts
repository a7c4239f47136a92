import type { LucideIcon } from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Folder from 'lucide-react-native/icons/folder';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Backup } from '../../stores/backups/backupFiles';
import { getDisplayedLocation } from './backupText';

const LOCATION_ICONS = { cloud: CloudCheck, uploading: CloudUpload, directory: Folder, local: Smartphone };

export function getBackupIcon(backup: Backup | undefined): LucideIcon {
  return backup ? LOCATION_ICONS[getDisplayedLocation(backup)] : Clock;
}
