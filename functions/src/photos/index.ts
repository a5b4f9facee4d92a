import { cleanUpPhotos } from './clean-up-photos';
import { deletePhoto } from './delete-photo';
import { reviewPhoto } from './review-photo';
import { uploadPhoto } from './upload-photo';
import type { Endpoint } from '../core/context';

export const photoEndpoints: Endpoint[] = [uploadPhoto, deletePhoto, reviewPhoto, cleanUpPhotos];
