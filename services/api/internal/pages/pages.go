// Package pages serves the public HTML pages: terms, privacy, account deletion and invites.
package pages

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/url"

	"github.com/gofiber/fiber/v3"

	"sahar/api/internal/input"
	"sahar/api/internal/locale"
)

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed style.css
	stylesheet string

	contentSecurityPolicy = buildContentSecurityPolicy()
)

// page holds one parsed template per language.
type page map[locale.Language]*template.Template

type templateData struct {
	Language     locale.Language
	Stylesheet   template.CSS
	SupportEmail string
	InviteKind   string
	InviteCode   string
}

// Register adds the pages' GET routes to router. The language comes from the lang query
// parameter, then from Accept-Language.
func Register(router fiber.Router, supportEmail string) {
	//nolint:gosec // The stylesheet is an embedded file.
	data := templateData{Stylesheet: template.CSS(stylesheet), SupportEmail: supportEmail}
	for _, name := range []string{"terms", "privacy", "delete-account"} {
		document := mustParsePage(name)
		router.Get("/"+name, func(c fiber.Ctx) error { return document.render(c, data) })
	}
	router.Get("/invite/friend/:code", newInviteHandler("friend", input.IsFriendCode, data))
	router.Get("/invite/group/:code", newInviteHandler("group", input.IsInviteCode, data))
}

// newInviteHandler checks only the format of the code: a lookup would let an unauthenticated
// client enumerate valid codes.
func newInviteHandler(kind string, isWellFormed func(code string) bool, baseData templateData) fiber.Handler {
	invite, invalidInvite := mustParsePage("invite"), mustParsePage("invalid-invite")
	return func(c fiber.Ctx) error {
		c.Set(fiber.HeaderXRobotsTag, "noindex")
		data := baseData
		// A messenger may include the sentence's punctuation or a direction mark in the link.
		segment, err := url.PathUnescape(c.Params("code"))
		code := input.NormalizeCode(segment)
		if err != nil || !isWellFormed(code) {
			return invalidInvite.render(c.Status(fiber.StatusNotFound), data)
		}
		data.InviteKind, data.InviteCode = kind, code
		return invite.render(c, data)
	}
}

func (p page) render(c fiber.Ctx, data templateData) error {
	data.Language = locale.Match(c.Query("lang"), c.Get(fiber.HeaderAcceptLanguage))
	c.Vary(fiber.HeaderAcceptLanguage)
	c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
	c.Set(fiber.HeaderContentLanguage, string(data.Language))
	c.Set(fiber.HeaderContentSecurityPolicy, contentSecurityPolicy)
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return p[data.Language].Execute(c, data)
}

func mustParsePage(name string) page {
	parsed := page{}
	for _, language := range []locale.Language{locale.English, locale.Arabic} {
		parsed[language] = template.Must(template.ParseFS(templateFiles,
			"templates/layout.tmpl",
			fmt.Sprintf("templates/%s/common.tmpl", language),
			fmt.Sprintf("templates/%s/%s.tmpl", language, name),
		))
	}
	return parsed
}

// buildContentSecurityPolicy allows the inline stylesheet, by its hash, and no other resource.
func buildContentSecurityPolicy() string {
	digest := sha256.Sum256([]byte(stylesheet))
	return fmt.Sprintf(
		"default-src 'none'; style-src 'sha256-%s'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
		base64.StdEncoding.EncodeToString(digest[:]),
	)
}
