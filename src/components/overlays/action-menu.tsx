import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../buttons/icon-button';
import type { Action } from '../feedback/notice';
import { Row, RowGroup } from '../layout/row';
import { Sheet } from './sheet';

export interface MenuAction extends Action {
    icon?: LucideIcon;
    description?: string;
    isDestructive?: boolean;
    isDisabled?: boolean;
}

interface ActionMenuProps {
    title: string;
    subtitle?: string;
    /** Falsy entries are skipped, so an entry can be conditional. */
    actions: (MenuAction | false | null | undefined)[];
}

function ActionSheet({
    actions,
    ...sheetProps
}: ActionMenuProps & { isOpen: boolean; onClose: () => void }): ReactElement {
    return (
        <Sheet {...sheetProps}>
            <RowGroup>
                {actions
                    .filter((action) => !!action)
                    .map(({ label, description, onPress, ...rowProps }) => (
                        <Row
                            key={label}
                            title={label}
                            subtitle={description}
                            hasChevron={false}
                            onPress={() => {
                                sheetProps.onClose();
                                onPress();
                            }}
                            {...rowProps}
                        />
                    ))}
            </RowGroup>
        </Sheet>
    );
}

/** The "more" button of a header, with its sheet. Renders nothing without actions. */
export function ActionMenu({
    label,
    ...props
}: ActionMenuProps & { label?: string }): ReactElement | null {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    if (!props.actions.some(Boolean)) return null;
    return (
        <>
            <IconButton
                icon={Ellipsis}
                label={label ?? t('actions.more')}
                onPress={() => setIsOpen(true)}
            />
            <ActionSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...props} />
        </>
    );
}
