import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const EMBED_PHASE_NAME = 'Embed Watch Content';
const EMBED_DESTINATION = '"$(CONTENTS_FOLDER_PATH)/Watch"';

interface BuildPhaseReference {
    comment: string;
}

/**
 * Creates the phase that embeds the watch app directly after Resources. @bacons/apple-targets fills
 * an existing phase of this name, and otherwise appends one after the scripts that read the built
 * app, where it can cause an Xcode dependency cycle.
 */
const withWatchEmbedPhase: ConfigPlugin = (config) =>
    withXcodeProject(config, (modConfig) => {
        const project = modConfig.modResults;
        const { uuid, firstTarget } = project.getFirstTarget();
        const phases: BuildPhaseReference[] = firstTarget.buildPhases;
        if (phases.some((phase) => phase.comment === EMBED_PHASE_NAME)) return modConfig;

        project.addBuildPhase(
            [],
            'PBXCopyFilesBuildPhase',
            EMBED_PHASE_NAME,
            uuid,
            'watch2_app',
            EMBED_DESTINATION,
        );
        const resourcesIndex = phases.findIndex((phase) => phase.comment === 'Resources');
        phases.splice(resourcesIndex + 1, 0, ...phases.splice(-1));
        return modConfig;
    });

export default withWatchEmbedPhase;
