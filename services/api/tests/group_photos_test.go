package tests

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/contract"
)

func createPNG(t *testing.T) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 64, 48))))
	return encoded.Bytes()
}

func (s *testServer) waitForBucketSize(expected int) {
	require.Eventually(s.t, func() bool {
		keys, err := s.Bucket.ListKeys()
		return err == nil && len(keys) == expected
	}, waitTimeout, pollInterval)
}

func TestMemberGetsTheUploadedPhotoAsJPEG(t *testing.T) {
	path, owner, member := startServer(t).createFamily()

	version := decode[contract.GroupPhotoVersion](owner.put(path+"/photo", createPNG(t))).PhotoVersion

	assert.Equal(t, &version, member.getGroup(path).PhotoVersion)
	assert.Equal(t, "image/jpeg", http.DetectContentType(member.get(path+"/photo").body))
}

func TestNonImageIsRejected(t *testing.T) {
	path, owner, _ := startServer(t).createFamily()
	for _, upload := range [][]byte{[]byte("<svg/>"), {}} {
		owner.put(path+"/photo", upload).requireError(http.StatusBadRequest, "invalid_photo")
	}
}

func TestReplacingAPhotoDeletesTheOldObject(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.put(path+"/photo", createPNG(t)).requireSuccess()

	owner.put(path+"/photo", createPNG(t)).requireSuccess()

	server.waitForBucketSize(1)
	owner.get(path + "/photo").requireSuccess()
}

func TestDeletingAPhotoDeletesItsObject(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.put(path+"/photo", createPNG(t)).requireSuccess()

	owner.delete(path + "/photo").requireSuccess()

	owner.get(path+"/photo").requireError(http.StatusNotFound, "not_found")
	server.waitForBucketSize(0)
}

func TestDeletingAGroupDeletesItsPhoto(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.put(path+"/photo", createPNG(t)).requireSuccess()
	owner.delete(path).requireSuccess()
	server.waitForBucketSize(0)
}

func TestBucketOutageAffectsOnlyPhotos(t *testing.T) {
	server := startServer(t)
	path, owner, _ := server.createFamily()
	owner.put(path+"/photo", createPNG(t)).requireSuccess()

	server.Bucket.Close()

	owner.put(path+"/photo", createPNG(t)).requireError(http.StatusServiceUnavailable, "photo_unavailable")
	owner.get(path+"/photo").requireError(http.StatusServiceUnavailable, "photo_unavailable")
	owner.get(path).requireSuccess()
	owner.delete(path).requireSuccess()
	assert.Equal(t, 1, server.countRows("discarded_photos"), "the key awaits the bucket's recovery")
}
