import { useSignInWhenDue } from '../../hooks/account/useSignInWhenDue';
import { useCourseList } from '../../hooks/course/useCourses';
import { Loaded } from '../common/Loaded';
import { Backdrop } from '../layout/Backdrop';
import { CourseGrid } from './CourseGrid';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  useSignInWhenDue();
  return (
    <Backdrop>
      <HomeHeader />
      <Loaded query={useCourseList()}>
        {courses => <CourseGrid courses={courses} />}
      </Loaded>
    </Backdrop>
  );
}
