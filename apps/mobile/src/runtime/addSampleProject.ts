import { fromBase64 } from '@exodus/bytes/base64.js';

import drawings from '../../assets/sample-drawings.json';
import type { Project } from '../domain/project/types';
import { createSampleCollections, SAMPLE_MEDIA_FILES } from '../domain/sample/sampleProject';
import { getMediaDirectory } from '../storage/paths';
import type { AppRuntime } from './AppRuntime';

export function addSampleProject({ projects, services, context }: AppRuntime): Project {
  const stagingDirectory = projects.createStagingDirectoryPath();
  for (const name of ['logic', 'plan'] as const) {
    services.files.writeFile(
      `${getMediaDirectory(stagingDirectory)}/${SAMPLE_MEDIA_FILES[name]}`,
      fromBase64(drawings[name]),
    );
  }
  return projects.addProject({
    fields: { name: 'Bottling line', useSimulator: true, isSample: true },
    collections: createSampleCollections(context),
    stagingDirectory,
  });
}
