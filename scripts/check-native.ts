/** `npm run check:native`: generates both native projects in a temporary copy and checks the watch target. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'targets'];
const WATCH_TARGET_NAME = 'FirstlotWatch';
const EMBED_PHASE_NAME = 'Embed Watch Content';

interface Reference {
    value: string;
    comment: string;
}

function runPrebuild(projectDirectory: string): void {
    PREBUILD_INPUTS.forEach((input) =>
        cpSync(input, path.join(projectDirectory, input), { recursive: true }),
    );
    symlinkSync(
        path.resolve('node_modules'),
        path.join(projectDirectory, 'node_modules'),
        'junction',
    );
    execFileSync('expo', ['prebuild', '--no-install', '--platform', 'all'], {
        cwd: projectDirectory,
        stdio: 'inherit',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    });
}

function checkWatchTarget(projectDirectory: string): void {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    if (!project.pbxTargetByName(WATCH_TARGET_NAME)) {
        throw new Error(`The Xcode project has no target named ${WATCH_TARGET_NAME}.`);
    }

    const phases: Reference[] = project.getFirstTarget().firstTarget.buildPhases;
    const phaseNames = phases.map((phase) => phase.comment);
    const embedPhase = phases[phaseNames.indexOf('Resources') + 1];
    if (embedPhase?.comment !== EMBED_PHASE_NAME) {
        throw new Error(
            `"${EMBED_PHASE_NAME}" must follow "Resources" in: ${phaseNames.join(', ')}.`,
        );
    }

    const files: Reference[] =
        project.hash.project.objects.PBXCopyFilesBuildPhase[embedPhase.value].files;
    if (!files.some((file) => file.comment.startsWith(`${WATCH_TARGET_NAME}.app`))) {
        throw new Error(`"${EMBED_PHASE_NAME}" does not contain ${WATCH_TARGET_NAME}.app.`);
    }
    console.log(`ios: ${WATCH_TARGET_NAME}.app is embedded directly after Resources.`);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'firstlot-prebuild-'));
try {
    runPrebuild(projectDirectory);
    checkWatchTarget(projectDirectory);
} finally {
    rmSync(projectDirectory, { recursive: true });
}
