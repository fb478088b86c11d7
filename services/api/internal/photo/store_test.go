package photo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/dev/s3fake"
	"sahar/api/internal/photo"
)

const objectKey = "groups/1/photo.jpg"

func startBucket(t *testing.T) (*s3fake.Server, *photo.Store) {
	t.Helper()
	bucket, err := s3fake.Start()
	require.NoError(t, err)
	t.Cleanup(bucket.Close)
	return bucket, photo.NewStore(bucket.Config)
}

func TestGetReturnsStoredBytes(t *testing.T) {
	_, store := startBucket(t)
	expected := []byte{0xff, 0xd8, 0, 1, 2}
	require.NoError(t, store.Put(t.Context(), objectKey, expected))

	actual, err := store.Get(t.Context(), objectKey)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestGetMissingKeyReturnsErrNotFound(t *testing.T) {
	_, store := startBucket(t)

	_, err := store.Get(t.Context(), objectKey)

	assert.ErrorIs(t, err, photo.ErrNotFound)
}

func TestDeleteRemovesOnlyGivenKey(t *testing.T) {
	bucket, store := startBucket(t)
	require.NoError(t, store.Put(t.Context(), objectKey, []byte{1}))
	require.NoError(t, store.Put(t.Context(), "other.jpg", []byte{1}))

	require.NoError(t, store.Delete(t.Context(), objectKey))

	keys, err := bucket.ListKeys()
	require.NoError(t, err)
	assert.Equal(t, []string{"other.jpg"}, keys)
}

func TestDeleteMissingKeySucceeds(t *testing.T) {
	_, store := startBucket(t)

	assert.NoError(t, store.Delete(t.Context(), objectKey))
}

func TestOutageIsDistinctFromErrNotFound(t *testing.T) {
	bucket, store := startBucket(t)
	bucket.Close()

	_, err := store.Get(t.Context(), objectKey)

	require.Error(t, err)
	assert.NotErrorIs(t, err, photo.ErrNotFound)
}
