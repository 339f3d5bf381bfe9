export { Button } from './buttons/button';
export { HoldButton } from './buttons/hold-button';
export { IconButton } from './buttons/icon-button';
export { BarChart } from './charts/bar-chart';
export type { AxisTick } from './charts/chart-axes';
export type { ChartPoint } from './charts/chart-data';
export { ChartLegend } from './charts/chart-legend';
export { HoofFingerprint } from './charts/hoof-fingerprint';
export { LineChart } from './charts/line-chart';
export { RecoveryChart, RecoveryFigures } from './charts/recovery-chart';
export type { Series } from './charts/series-layer';
export { Avatar } from './display/avatar';
export { Badge } from './display/badge';
export { Metric, MetricGrid } from './display/metric';
export { ProgressBar } from './display/progress-bar';
export { ProgressRing, ScoreRing } from './display/rings';
export { Banner, Notice } from './feedback/notice';
export { PendingCloud } from './feedback/pending-cloud';
export { Spinner } from './feedback/spinner';
export { EmptyState, ErrorState, LoadingState, OfflineState } from './feedback/states';
export { Chips } from './forms/chips';
export { FieldError, FieldFrame } from './forms/field-frame';
export {
    ChoiceField,
    DateField,
    DateRangeField,
    MultiSelectField,
    SelectField,
    SliderField,
    SwitchField,
    TextField,
} from './forms/fields';
export { CODE_INPUT_PROPS, EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from './forms/input-props';
export { SegmentedControl } from './forms/segmented-control';
export { MultiSelectRow, SelectRow, SelectSheet, type SelectOption } from './forms/select';
export { SliderRow } from './forms/slider-row';
export { SubmitFooter } from './forms/submit-footer';
export { SearchInput } from './forms/text-input';
export { CheckRow, SwitchRow } from './forms/toggle-rows';
export { useUnsavedChangesGuard } from './forms/use-unsaved-changes-guard';
export { Card } from './layout/card';
export { goBack } from './layout/go-back';
export { AccentHeader } from './layout/headers';
export { CardHeading, PageHeading, SectionHeading } from './layout/headings';
export { FIXED_SCROLL_POSITION } from './layout/list-props';
export { Row, RowGroup, RowList } from './layout/row';
export { FLOATING_ACTION_CLEARANCE } from './layout/screen-frame';
export { EditorScreen, Screen, TabScreen } from './layout/screens';
export { useRefreshControl } from './layout/use-refresh-control';
export { TrackMap } from './map/track-map';
export { ActionMenu, type MenuAction } from './overlays/action-menu';
export { ConfirmationHost, requestConfirmation } from './overlays/confirmation';
export { ModalBackground } from './overlays/modal-background';
export { Sheet } from './overlays/sheet';
export { showToast, ToastHost } from './overlays/toast';
export { Icon } from './primitives/icon';
export { HStack, VStack } from './primitives/stack';
export { Text } from './primitives/text';
export { Touchable } from './primitives/touchable';
