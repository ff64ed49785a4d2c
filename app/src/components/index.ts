export { Avatar } from './basics/Avatar';
export { Icon, IconBadge, type IconName } from './basics/Icon';
export { Inline, Stack } from './basics/Stack';
export { Text, type TextTone } from './basics/Text';
export { type Action, Button, IconButton } from './controls/Button';
export { Chip, ChipRow } from './controls/Chip';
export { CountTile, TileGrid } from './controls/CountTile';
export { SearchField } from './controls/SearchField';
export { Segmented } from './controls/Segmented';
export { Touchable } from './controls/Touchable';
export { QrCode, Sheet, SwipeRow } from './deferred';
export { type Dialogs, useDialogs } from './dialogs/useDialogs';
export { Badge } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ProgressBar, Spinner } from './feedback/Progress';
export { FormDateTime, FormPicker, FormSwitch, FormText } from './forms/bound';
export { DateTimeField } from './forms/DateTimeField';
export { DateTimeModal } from './forms/DateTimeModal';
export { PickerField } from './forms/PickerField';
export { PickerModal, type PickerOption } from './forms/PickerModal';
export { TextField } from './forms/TextField';
export { KitProvider } from './KitProvider';
export { GroupedList } from './lists/GroupedList';
export { ActionRow, Row, type RowProps } from './lists/Row';
export { Section } from './lists/Section';
export { SwitchRow } from './lists/SwitchRow';
export { FormPage } from './pages/FormPage';
export { Frame } from './pages/Frame';
export { ModalBar } from './pages/ModalBar';
export { ModalWindow } from './pages/ModalWindow';
export { ListPage, Page } from './pages/Page';
export { TabScene } from './pages/TabScene';
export {
  type Hue,
  navigationTheme,
  type Tone,
  useIsWide,
  useTheme,
} from '@app/theme';
