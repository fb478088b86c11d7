package group

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sahar/api/internal/apperr"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/jobs"
	"sahar/api/internal/photo"
)

const (
	photoPurgeTask     = jobs.Task[struct{}]("group.purge-photos")
	photoSweepInterval = time.Hour
)

// Each upload has its own key, so a failed replacement leaves the current photo intact.
func formatPhotoKey(groupID, version uuid.UUID) string {
	return fmt.Sprintf("groups/%s/%s.jpg", groupID, version)
}

// SetPhoto re-encodes upload and makes it the group's photo. No lock is held during bucket I/O.
func (s *Service) SetPhoto(ctx context.Context, userID, groupID uuid.UUID, upload []byte) (uuid.UUID, error) {
	db := s.DB.WithContext(ctx)
	if _, err := loadMembership(db, s.Now(), userID, groupID, contract.RoleOwner); err != nil {
		return uuid.Nil, err
	}
	jpeg, err := s.PhotoProcessor.Normalize(ctx, upload)
	switch {
	case errors.Is(err, photo.ErrTooLarge):
		return uuid.Nil, apperr.New(apperr.TooLarge, "%v", err)
	case errors.Is(err, photo.ErrInvalid):
		return uuid.Nil, apperr.New(apperr.InvalidPhoto, "%v", err)
	case err != nil:
		return uuid.Nil, err
	}
	version := uuid.New()
	if err := s.PhotoStore.Put(ctx, formatPhotoKey(groupID, version), jpeg); err != nil {
		return uuid.Nil, apperr.New(apperr.PhotoUnavailable, "the bucket did not store the photo").WithCause(err)
	}
	if err := s.replacePhoto(ctx, userID, groupID, &version); err != nil {
		return uuid.Nil, errors.Join(err, discardPhoto(db, groupID, &version))
	}
	return version, nil
}

// DeletePhoto removes the group's photo, if it has one.
func (s *Service) DeletePhoto(ctx context.Context, userID, groupID uuid.UUID) error {
	return s.replacePhoto(ctx, userID, groupID, nil)
}

func (s *Service) replacePhoto(ctx context.Context, userID, groupID uuid.UUID, version *uuid.UUID) error {
	err := s.changeGroup(ctx, userID, groupID, contract.RoleOwner, func(tx *gorm.DB, group membership) error {
		if err := discardPhoto(tx, groupID, group.PhotoVersion); err != nil {
			return err
		}
		return tx.Exec(`UPDATE groups SET photo_version = ? WHERE id = ?`, version, groupID).Error
	})
	if err == nil {
		s.EnqueuePhotoPurge(ctx)
	}
	return err
}

// GetPhoto returns the group's JPEG to a member.
func (s *Service) GetPhoto(ctx context.Context, userID, groupID uuid.UUID) ([]byte, error) {
	group, err := loadMembership(s.DB.WithContext(ctx), s.Now(), userID, groupID, contract.RoleMember)
	if err != nil {
		return nil, err
	}
	if group.PhotoVersion == nil {
		return nil, apperr.New(apperr.NotFound, "group %s has no photo", groupID)
	}
	jpeg, err := s.PhotoStore.Get(ctx, formatPhotoKey(groupID, *group.PhotoVersion))
	if errors.Is(err, photo.ErrNotFound) {
		return nil, apperr.New(apperr.NotFound, "the bucket has no photoVersion %s", group.PhotoVersion)
	}
	if err != nil {
		return nil, apperr.New(apperr.PhotoUnavailable, "the bucket did not return the photo").WithCause(err)
	}
	return jpeg, nil
}

// discardPhoto marks a version for deletion from the bucket. It ignores a nil version.
func discardPhoto(db *gorm.DB, groupID uuid.UUID, version *uuid.UUID) error {
	if version == nil {
		return nil
	}
	return db.Exec(`INSERT INTO discarded_photos (key) VALUES (?) ON CONFLICT DO NOTHING`,
		formatPhotoKey(groupID, *version)).Error
}

// RegisterJobs adds the photo purge to the queue, on demand and as a periodic sweep.
func (s *Service) RegisterJobs() {
	photoPurgeTask.Handle(s.Queue, func(ctx context.Context, _ struct{}) error { return s.purgePhotos(ctx) })
	s.Queue.HandlePeriodic("group.sweep-photos", photoSweepInterval, s.purgePhotos)
}

// EnqueuePhotoPurge has the discarded photos deleted now rather than at the next sweep.
func (s *Service) EnqueuePhotoPurge(ctx context.Context) {
	if err := photoPurgeTask.Enqueue(ctx, s.Queue, struct{}{}); err != nil {
		s.Logger.WarnContext(ctx, "photo purge was not enqueued", "error", err)
	}
}

func (s *Service) purgePhotos(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	keys, err := database.QueryRows[string](db, `SELECT key FROM discarded_photos`)
	if err != nil {
		return err
	}
	for _, key := range keys {
		if err := s.PhotoStore.Delete(ctx, key); err != nil {
			return err
		}
		if err := db.Exec(`DELETE FROM discarded_photos WHERE key = ?`, key).Error; err != nil {
			return err
		}
	}
	return nil
}
