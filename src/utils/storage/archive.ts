import { type Archive, openHistoryShelf } from './historyShelf';
import { thisDevice } from './thisDevice';

export const historyStorage = thisDevice.history.database;

export const openArchive = (): Promise<Archive> => openHistoryShelf(thisDevice.history);
