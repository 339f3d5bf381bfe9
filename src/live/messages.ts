import type { Socket } from 'socket.io-client';

import type { components } from '@/api/generated/schema';

type Schemas = components['schemas'];

export type LiveAck = Schemas['LiveAck'];
export type LiveStart = Schemas['LiveStart'];
export type LiveAuth = Schemas['LiveAuth'];
export type LivePoint = Schemas['LivePoint'];
export type LiveProgress = Schemas['LiveProgress'];
export type LiveReadings = Schemas['LiveReadings'];
export type LiveSession = Schemas['LiveSession'];
export type LiveStateMessage = Schemas['LiveStateMessage'];

type Acknowledge = (ack: LiveAck) => void;

interface ServerEvents {
    'session:state': (message: LiveStateMessage) => void;
}

interface ClientEvents {
    'session:start': (message: LiveStart, acknowledge: Acknowledge) => void;
    'session:metrics': (message: Schemas['LiveMetricsMessage'], acknowledge: Acknowledge) => void;
    'session:stop': (message: Schemas['LiveStop'], acknowledge: Acknowledge) => void;
}

export type LiveSocket = Socket<ServerEvents, ClientEvents>;
