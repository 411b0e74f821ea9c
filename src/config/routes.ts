import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Settings: undefined;
  SignIn: undefined;
  Generate: undefined;
  /** Without an id, it creates a course. */
  CourseInfo: { courseId?: string };
  CourseDetail: { courseId: string };
  Results: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  StageEditor: { courseId: string; lessonId: string; stageId: string };
  /** Without a lesson, it starts at the beginning or offers to continue. */
  Player: { courseId: string; lessonId?: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
