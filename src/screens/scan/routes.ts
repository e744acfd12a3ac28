import { ListEditorScreen } from './ListEditorScreen';
import { ListPhotoScreen } from './ListPhotoScreen';

export const scanRoutes = { ListEditor: ListEditorScreen, ListPhoto: ListPhotoScreen };
