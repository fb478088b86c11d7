package pages_test

import (
	"crypto/sha256"
	"encoding/base64"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/pages"
)

var pagePaths = []string{"/terms", "/privacy", "/delete-account", "/invite/friend/K7M4QX", "/invite/group/R8TW3NPE"}

type pageResponse struct {
	status int
	header http.Header
	body   string
}

func getPage(t *testing.T, path, acceptLanguage string) pageResponse {
	t.Helper()
	app := fiber.New()
	pages.Register(app, "support@example.com")
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response, err := app.Test(request, fiber.TestConfig{})
	require.NoError(t, err)
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return pageResponse{status: response.StatusCode, header: response.Header, body: string(body)}
}

func TestPagesDefaultToEnglish(t *testing.T) {
	for _, path := range pagePaths {
		assert.Contains(t, getPage(t, path, "").body, `<html lang="en" dir="ltr">`, path)
	}
}

func TestPagesFollowAcceptLanguage(t *testing.T) {
	for _, path := range pagePaths {
		assert.Contains(t, getPage(t, path, "ar-SA,en;q=0.5").body, `<html lang="ar" dir="rtl">`, path)
	}
}

func TestLangParameterOverridesAcceptLanguage(t *testing.T) {
	assert.Equal(t, "en", getPage(t, "/terms?lang=en", "ar").header.Get("Content-Language"))
}

func TestPagesLinkToSupportAddress(t *testing.T) {
	for _, path := range pagePaths {
		assert.Contains(t, getPage(t, path, "").body, `href="mailto:support@example.com"`, path)
	}
}

func TestTranslationsHaveSameStructure(t *testing.T) {
	for _, path := range pagePaths {
		english, arabic := getPage(t, path, "en").body, getPage(t, path, "ar").body
		for _, tag := range []string{"<section", "<li", "<p", "<a "} {
			assert.Equal(t, strings.Count(english, tag), strings.Count(arabic, tag), "%s in %s", tag, path)
		}
	}
}

func TestInviteLinksToAppWithUpperCaseCode(t *testing.T) {
	for path, expectedLink := range map[string]string{
		"/invite/friend/k7m4qx":  "sahar://invite/friend/K7M4QX",
		"/invite/group/r8tw3npe": "sahar://invite/group/R8TW3NPE",
	} {
		for _, language := range []string{"en", "ar"} {
			assert.Contains(t, getPage(t, path, language).body, `href="`+expectedLink+`"`)
		}
	}
}

func TestMalformedInviteCodeRendersNotFoundPage(t *testing.T) {
	for _, path := range []string{
		"/invite/friend/K7M4Q", "/invite/friend/K7M4Q0", "/invite/group/K7M4QX", "/invite/group/%3Cb%3E",
	} {
		response := getPage(t, path, "")
		assert.Equal(t, http.StatusNotFound, response.status, path)
		assert.Contains(t, response.body, "This link is not complete", path)
	}
}

func TestContentSecurityPolicyAllowsOnlyServedStylesheet(t *testing.T) {
	response := getPage(t, "/privacy", "")
	_, remainder, _ := strings.Cut(response.body, "<style>")
	stylesheet, _, _ := strings.Cut(remainder, "</style>")
	digest := sha256.Sum256([]byte(stylesheet))

	assert.Contains(t, response.header.Get("Content-Security-Policy"),
		"default-src 'none'; style-src 'sha256-"+base64.StdEncoding.EncodeToString(digest[:])+"';")
}

func TestInviteIgnoresPunctuationThatAMessengerAppendedToTheLink(t *testing.T) {
	for _, suffix := range []string{".", ")", "%E2%80%8F", "%D8%8C"} {
		assert.Contains(t, getPage(t, "/invite/friend/K7M4QX"+suffix, "").body, `"sahar://invite/friend/K7M4QX"`,
			suffix)
	}
}
