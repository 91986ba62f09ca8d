import { format } from 'date-fns/format';
import { backupsText } from '../../i18n/backups';

export const formatBackupTime = (createdAt: string): string => format(createdAt, backupsText.timePattern);
