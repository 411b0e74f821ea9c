import { act, render } from '@testing-library/react-native';
import { Gradient } from '../../src/device/native/Gradient';
import { PdfView } from '../../src/device/native/PdfView';
import { VideoView } from '../../src/device/native/VideoView';
import { nativeProps } from './phone/nativeViews';

test('a gradient turns about its middle', () => {
  render(<Gradient colors={['#312E81', '#0F172A']} angle={160} />);
  expect(nativeProps('RNLinearGradient')).toMatchObject({
    colors: ['#312E81', '#0F172A'],
    useAngle: true,
    angle: 160,
    angleCenter: { x: 0.5, y: 0.5 },
  });
});

test("a video has the system's controls, and tells when it fails", () => {
  const onError = jest.fn();
  render(<VideoView path="/media/my clip.mp4" onError={onError} />);
  expect(nativeProps('RCTVideo')).toMatchObject({
    src: { uri: 'file:///media/my%20clip.mp4', isNetwork: false },
    controls: true,
    disableAudioSessionManagement: true,
  });
  nativeProps('RCTVideo').onVideoError({ nativeEvent: { error: {} } });
  expect(onError).toHaveBeenCalledWith();
});

test('a PDF opens at its page, and tells of paging and failure', async () => {
  const [onError, onPageChange] = [jest.fn(), jest.fn()];
  render(
    <PdfView path="/media/100%.pdf" page={3} {...{ onError, onPageChange }} />,
  );
  await act(async () => {});
  const viewer = nativeProps('RNPDFPdfView');
  expect(viewer).toMatchObject({
    path: '/media/100%.pdf',
    page: 3,
    trustAllCerts: false,
  });

  viewer.onChange({ nativeEvent: { message: 'pageChanged|4|9' } });
  viewer.onChange({ nativeEvent: { message: 'error|Damaged' } });
  expect(onPageChange).toHaveBeenCalledWith(4);
  expect(onError).toHaveBeenCalledWith();
});
