// Package s3fake runs an in-memory S3 server on loopback.
package s3fake

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"sahar/api/internal/photo"
)

const bucketName = "sahar-photos"

// Server is a running S3 fake with one bucket.
type Server struct {
	// Config addresses the bucket. The server accepts any credentials.
	Config photo.Config
	// IsFailing makes the server answer every request with status 503.
	IsFailing atomic.Bool

	backend    *s3mem.Backend
	httpServer *httptest.Server
}

// Start listens on an ephemeral loopback port.
func Start() (*Server, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucketName); err != nil {
		return nil, fmt.Errorf("create bucket %q: %w", bucketName, err)
	}
	server, handler := &Server{backend: backend}, gofakes3.New(backend).Server()
	server.httpServer = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if server.IsFailing.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	server.Config = photo.Config{
		Bucket:          bucketName,
		Region:          "us-east-1",
		Endpoint:        server.httpServer.URL,
		AccessKeyID:     "development",
		SecretAccessKey: "development",
	}
	return server, nil
}

// ListKeys returns the keys of all objects in the bucket.
func (s *Server) ListKeys() ([]string, error) {
	objects, err := s.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, fmt.Errorf("list bucket %q: %w", bucketName, err)
	}
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}

// Close stops the server. It may be called more than once.
func (s *Server) Close() {
	s.httpServer.Close()
}
