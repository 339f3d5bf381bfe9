import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createNameSchema } from '@/account/schemas';
import type { Sensor } from '@/api/types';
import {
    ChoiceField,
    EditorScreen,
    LoadingState,
    Notice,
    Screen,
    showToast,
    SubmitFooter,
    TextField,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormSubmission } from '@/hooks/use-form-submission';
import { useIsStableLoaded, useSensors } from '@/hooks/use-records';
import { useSensorKit } from '@/hooks/use-sensor-kit';
import { useStableActions } from '@/hooks/use-stable-actions';
import { i18n, joinFacts } from '@/locale';
import { LIMBS } from '@/metrics/types';
import { MissingRecord } from '@/screens/shared/missing-record';
import { createKitName } from '@/screens/shared/sensor-text';
import { findFreePosition, findSensorAt } from '@/sensors/kits';

import { DeleteButton } from './delete-button';

/** Not a valid record id, so it cannot collide with a kit's. */
const NEW_KIT = 'new';
const SERIAL_SUFFIX_LENGTH = 4;
const LIMB_OPTIONS = LIMBS.map((limb) => ({ value: limb, label: limb }));

const identitySchema = z.object({
    serialNumber: z.string().min(1),
    type: z.enum(['hr', 'motion']),
    model: z.string().min(1),
});

const sensorSchema = z.object({
    name: createNameSchema(i18n.t('sensors:editor.nameRequired')),
    limb: z.enum(LIMBS).nullable(),
    sensorSetId: z.string().nullable(),
});

type SensorValues = z.infer<typeof sensorSchema>;

interface SensorFormProps {
    identity: z.infer<typeof identitySchema>;
    /** `null` while pairing. */
    sensor: Sensor | null;
}

function SensorForm({ identity, sensor }: SensorFormProps): ReactElement {
    const { t } = useTranslation(['sensors', 'common']);
    const actions = useStableActions();
    const { kits, kit: chosenKit } = useSensorKit();
    const otherSensors = useSensors().filter(
        (other) => other.serialNumber !== identity.serialNumber,
    );
    const { serialNumber, type, model } = identity;

    function getDefaultValues(): SensorValues {
        if (sensor) {
            return { name: sensor.name, limb: sensor.limb, sensorSetId: sensor.sensorSetId };
        }
        const { limb, sensorSetId } = findFreePosition(
            sortBy(kits, (kit) => kit !== chosenKit),
            type,
        );
        const name = `${model} ${serialNumber.slice(-SERIAL_SUFFIX_LENGTH)}`;
        return { name, limb, sensorSetId: sensorSetId ?? NEW_KIT };
    }

    const form = useForm({
        resolver: zodResolver(sensorSchema),
        defaultValues: getDefaultValues(),
    });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
    const [limb, sensorSetId] = useWatch({ control: form.control, name: ['limb', 'sensorSetId'] });
    const displacedSensor = findSensorAt(otherSensors, { limb, sensorSetId });

    const submission = useFormSubmission(form, (values) => {
        const fields = { ...values };
        if (values.sensorSetId === NEW_KIT) {
            const name = createKitName(kits.map((kit) => kit.name));
            fields.sensorSetId = actions.createSensorSet({ name });
        }
        if (sensor) {
            actions.updateSensor(sensor.id, fields);
        } else {
            actions.createSensor({ serialNumber, type, model, ...fields });
            showToast(t('editor.paired', { name: fields.name }));
        }
        if (displacedSensor) {
            actions.updateSensor(displacedSensor.id, {
                sensorSetId: sensor?.sensorSetId ?? null,
                limb: (sensor ?? displacedSensor).limb,
            });
        }
        leaveScreen();
    });

    const kitOptions = [
        ...kits.map(({ id, name }) => ({ value: id, label: name })),
        { value: NEW_KIT, label: t('editor.newKit') },
        { value: null, label: t('editor.noKit') },
    ];

    return (
        <EditorScreen
            title={t(sensor ? 'editor.editTitle' : 'editor.pairTitle')}
            subtitle={joinFacts(t(`type.${type}`), `${model} ${serialNumber}`)}
            footer={
                <SubmitFooter
                    label={t(sensor ? 'common:actions.save' : 'editor.pair')}
                    submission={submission}
                />
            }
        >
            <TextField
                control={form.control}
                name="name"
                label={t('editor.name')}
                returnKeyType="done"
            />
            {type === 'motion' && (
                <ChoiceField
                    control={form.control}
                    name="limb"
                    label={t('editor.limb')}
                    variant="segmented"
                    hint={limb ? t(`common:limb.${limb}`) : undefined}
                    options={LIMB_OPTIONS}
                />
            )}
            <ChoiceField
                control={form.control}
                name="sensorSetId"
                label={t('editor.kit')}
                options={kitOptions}
            />
            {displacedSensor && (
                <Notice
                    tone="info"
                    message={t(sensor?.sensorSetId ? 'editor.swaps' : 'editor.replaces', {
                        name: displacedSensor.name,
                    })}
                />
            )}
            {sensor && (
                <DeleteButton
                    label={t('editor.forget')}
                    title={t('editor.forgetTitle', { name: sensor.name })}
                    message={t('editor.forgetMessage')}
                    confirmLabel={t('editor.forgetConfirm')}
                    onDelete={() => {
                        actions.deleteSensor(sensor.id);
                        leaveScreen();
                    }}
                />
            )}
        </EditorScreen>
    );
}

function LoadedSensorEditor(): ReactElement {
    const { t } = useTranslation('sensors');
    const params = useLocalSearchParams();
    // Read once, so that the form does not change while it closes after pairing or forgetting.
    const [sensor] = useState(
        useSensors().find(({ serialNumber }) => serialNumber === params.serialNumber) ?? null,
    );
    const identity = identitySchema.safeParse(sensor ?? params).data;

    return identity ? (
        <SensorForm identity={identity} sensor={sensor} />
    ) : (
        <MissingRecord title={t('editor.missingTitle')} message={t('editor.missingMessage')} />
    );
}

/** Edits the sensor with the route's `serialNumber`, or pairs it given its `type` and `model`. */
export function SensorEditorScreen(): ReactElement {
    return useIsStableLoaded() ? (
        <LoadedSensorEditor />
    ) : (
        <Screen>
            <LoadingState />
        </Screen>
    );
}
