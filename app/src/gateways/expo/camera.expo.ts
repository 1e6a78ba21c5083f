import type { CameraGateway } from '../camera.gateway';

export class ExpoCameraGateway implements CameraGateway {}
