// Typed references to the documents that several features use.
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import { type Comment, commentSchema } from '@/domain/comments/schemas';
import { eventSchema, type PetEvent } from '@/domain/events/schemas';
import {
  type Member,
  type MemberAccess,
  memberAccessSchema,
  memberSchema,
  type MemberSettings,
  memberSettingsSchema,
} from '@/domain/members/schemas';
import { type Pet, petSchema } from '@/domain/pets/schemas';
import { type Photo, photoSchema } from '@/domain/photos/schemas';
import { type Place, placeSchema } from '@/domain/places/schemas';
import { type PlaceTile, placeTileSchema } from '@/domain/places/tile';
import { type Review, reviewSchema } from '@/domain/reviews/schemas';
import { type Rsvp, rsvpSchema } from '@/domain/rsvps/schemas';

import { createConverter } from './converter';

export function getMembers(db: Firestore): CollectionReference<Member> {
  return db.collection('users').withConverter(createConverter(memberSchema));
}

export function getSettingsRef(db: Firestore, userId: string): DocumentReference<MemberSettings> {
  return db
    .doc(`users/${userId}/private/settings`)
    .withConverter(createConverter(memberSettingsSchema));
}

export function getAccessRef(db: Firestore, userId: string): DocumentReference<MemberAccess> {
  return db
    .doc(`users/${userId}/private/access`)
    .withConverter(createConverter(memberAccessSchema));
}

export function getPets(db: Firestore): CollectionReference<Pet> {
  return db.collection('pets').withConverter(createConverter(petSchema));
}

export function getPhotos(db: Firestore): CollectionReference<Photo> {
  return db.collection('photos').withConverter(createConverter(photoSchema));
}

export function getEvents(db: Firestore): CollectionReference<PetEvent> {
  return db.collection('events').withConverter(createConverter(eventSchema));
}

export function getRsvps(db: Firestore, eventId: string): CollectionReference<Rsvp> {
  return db.collection(`events/${eventId}/rsvps`).withConverter(createConverter(rsvpSchema));
}

export function getAllRsvps(db: Firestore): Query<Rsvp> {
  return db.collectionGroup('rsvps').withConverter(createConverter(rsvpSchema));
}

export function getComments(db: Firestore, eventId: string): CollectionReference<Comment> {
  return db.collection(`events/${eventId}/comments`).withConverter(createConverter(commentSchema));
}

export function getPlaces(db: Firestore): CollectionReference<Place> {
  return db.collection('places').withConverter(createConverter(placeSchema));
}

export function getPlaceTiles(db: Firestore): CollectionReference<PlaceTile> {
  return db.collection('placeTiles').withConverter(createConverter(placeTileSchema));
}

export function getReviews(db: Firestore, placeId: string): CollectionReference<Review> {
  return db.collection(`places/${placeId}/reviews`).withConverter(createConverter(reviewSchema));
}
