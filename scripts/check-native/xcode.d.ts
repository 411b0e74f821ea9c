declare module 'xcode' {
  type BuildPhases = Record<string, { files?: { value: string }[] }>;

  interface Objects {
    PBXBuildFile: Record<string, { fileRef_comment: string }>;
    PBXResourcesBuildPhase: BuildPhases;
    PBXSourcesBuildPhase: BuildPhases;
  }

  export function project(path: string): {
    parseSync(): { hash: { project: { objects: Objects } } };
  };
}
