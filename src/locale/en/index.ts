import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { device } from './device';
import { history } from './history';
import { horses } from './horses';
import { live } from './live';
import { plans } from './plans';
import { readiness } from './readiness';
import { recording } from './recording';
import { reports } from './reports';
import { sensors } from './sensors';
import { settings } from './settings';
import { setup } from './setup';
import { summary } from './summary';
import { sync } from './sync';
import { team } from './team';
import { tracks } from './tracks';
import { watch } from './watch';

export const en = {
    alerts,
    auth,
    common,
    device,
    history,
    horses,
    live,
    plans,
    readiness,
    recording,
    reports,
    sensors,
    settings,
    setup,
    summary,
    sync,
    team,
    tracks,
    watch,
};
