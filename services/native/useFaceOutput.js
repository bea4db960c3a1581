import { useObjectOutput } from 'react-native-vision-camera';

const OBJECT_TYPES = ['face'];

/** Returns a camera output that calls `onFace`. iOS detects faces itself; no pixels reach the app. */
export default function useFaceOutput({ minFaceSize, onFace }) {
    return useObjectOutput({
        types: OBJECT_TYPES,
        onObjectsScanned(faces) {
            if (faces.some((face) => face.boundingBox.width >= minFaceSize)) onFace();
        },
    });
}
