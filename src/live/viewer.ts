import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '@/services/clock/types';
import type { Unsubscribe } from '@/services/types';

import { applyStateMessage, updateAges, type Board } from './board';
import { openConnection, type LiveDependencies } from './connection';

const AGE_INTERVAL_MS = 1000;
/** Keeps the connection open while the user moves between the live screens. */
export const CLOSE_DELAY_MS = 5_000;

export interface ViewerState {
    stableId: string | null;
    status: 'connecting' | 'connected' | 'disconnected';
    board: Board;
}

export interface LiveViewer {
    store: StoreApi<ViewerState>;
    /** Receives the stable's live sessions until every caller has unsubscribed. */
    subscribe(stableId: string): Unsubscribe;
    /** Connects again at once, without waiting for the backoff. */
    reconnect(): void;
}

const INITIAL_STATE: ViewerState = { stableId: null, status: 'connecting', board: {} };

export function createLiveViewer(dependencies: LiveDependencies): LiveViewer {
    const { clock, network } = dependencies.services;
    const store = createStore<ViewerState>(() => INITIAL_STATE);
    let subscriberCount = 0;
    let closeConnection: (() => void) | undefined;
    let cancelClose: CancelTimer | undefined;

    function connect(stableId: string): void {
        closeConnection?.();
        const { socket, close } = openConnection(dependencies, stableId, 'view');
        const cancelAgeUpdates = clock.setInterval(() => {
            store.setState(({ board }) => ({
                board: updateAges(board, clock.getMonotonicTimeMs()),
            }));
        }, AGE_INTERVAL_MS);
        closeConnection = () => {
            closeConnection = undefined;
            cancelAgeUpdates();
            close();
        };

        // The server replays the whole board first, so any message means that the board is current.
        socket.on('session:state', (message) => {
            const board = applyStateMessage(
                store.getState().board,
                message,
                clock.getMonotonicTimeMs(),
            );
            store.setState({ status: 'connected', board });
        });
        socket.on('disconnect', () => store.setState({ status: 'disconnected' }));
        socket.on('connect_error', () => store.setState({ status: 'disconnected' }));

        const previousState = store.getState();
        store.setState({
            stableId,
            status: network.isOnline() ? 'connecting' : 'disconnected',
            board: previousState.stableId === stableId ? previousState.board : {},
        });
    }

    function disconnect(): void {
        closeConnection?.();
        store.setState(INITIAL_STATE);
    }

    return {
        store,
        subscribe: (stableId) => {
            subscriberCount += 1;
            cancelClose?.();
            if (store.getState().stableId !== stableId) connect(stableId);
            return () => {
                subscriberCount -= 1;
                if (subscriberCount === 0)
                    cancelClose = clock.setTimeout(disconnect, CLOSE_DELAY_MS);
            };
        },
        reconnect: () => {
            const { stableId } = store.getState();
            if (stableId !== null) connect(stableId);
        },
    };
}
