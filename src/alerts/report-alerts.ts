import isEqual from 'lodash/isEqual';

import type { Report } from '@/api/types';
import { i18n } from '@/locale';
import type { PushMessage } from '@/services/push/types';
import type { StableContext } from '@/sync/stable-context';

const UNREAD_IDS_KEY = 'unreadReportIds';

function createReportMessage({ id, snapshot }: Report): PushMessage {
    return {
        id: `report-${id}`,
        title: i18n.t('reports:notification.title', { horseName: snapshot.horse.name }),
        body: i18n.t('reports:notification.body', { stableName: snapshot.stableName }),
        route: `/reports/${id}`,
    };
}

/** Returns a message for each unread report since the previous call. A first sync gives none. */
export function collectNewReportMessages({ repository, choices }: StableContext): PushMessage[] {
    const reports = repository.list('reports').filter(({ isUnread }) => isUnread);
    const unreadIds = reports.map(({ id }) => id);
    const knownIds = choices.getState()[UNREAD_IDS_KEY] as string[] | undefined;
    if (!isEqual(unreadIds, knownIds)) choices.setState({ [UNREAD_IDS_KEY]: unreadIds });
    return knownIds
        ? reports.filter(({ id }) => !knownIds.includes(id)).map(createReportMessage)
        : [];
}
