// Package input normalizes and validates what users type, and generates the codes that they type.
package input

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"sahar/api/internal/apperr"
	"sahar/api/internal/rules"
)

const (
	maxEmailBytes        = 254
	maxDisplayNameLength = 30
	maxGroupNameLength   = 40

	// paddingCharacters are the direction marks and zero-width spaces that pasted text carries.
	// Joiners, variation selectors and tags are not padding: they can end an emoji or a letter.
	paddingCharacters = "\u061C\u200B\u200E\u200F\u2060\uFEFF"
	blankBraille      = '\u2800'
)

var (
	formatCharacterPattern = regexp.MustCompile(`\p{Cf}`)
	// emailPattern narrows RFC 5322, which admits Unicode spaces, domain literals and punctuation in a domain.
	emailPattern = regexp.MustCompile(`^[^\pZ@]+@[\pL\pM\pN-]+(\.[\pL\pM\pN-]+)+$`)
)

// ParseEmail returns the trimmed, lower-cased address, with ASCII digits and without direction marks.
func ParseEmail(typed string) (string, error) {
	email := formatCharacterPattern.ReplaceAllString(convertToASCII(typed), "")
	email = strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes || !emailPattern.MatchString(email) {
		return "", apperr.New(apperr.InvalidEmail, "email %.64q is not of the form name@example.com", typed).
			WithField("email")
	}
	return email, nil
}

// ParseDisplayName returns the trimmed name of a user.
func ParseDisplayName(typed string) (string, error) {
	return parseName("displayName", typed, maxDisplayNameLength)
}

// ParseGroupName returns the trimmed name of a group.
func ParseGroupName(typed string) (string, error) {
	return parseName("name", typed, maxGroupNameLength)
}

// ParseTimeZone returns the zone with the given IANA name.
func ParseTimeZone(name string) (rules.Zone, error) {
	zone, err := rules.LoadZone(strings.TrimSpace(name))
	if err != nil {
		return zone, apperr.New(apperr.InvalidTimeZone, "%v", err).WithField("timeZone")
	}
	return zone, nil
}

func parseName(field, typed string, maxLength int) (string, error) {
	name := strings.TrimFunc(typed, isPadding)
	var failure *apperr.Error
	switch length := utf8.RuneCountInString(name); {
	case strings.TrimFunc(name, isInvisible) == "":
		failure = apperr.New(apperr.InvalidName, "%s is blank", field)
	case length > maxLength:
		failure = apperr.New(apperr.InvalidName, "%s has %d code points; the maximum is %d", field, length, maxLength)
	case strings.ContainsFunc(name, isForbiddenInName):
		failure = apperr.New(apperr.InvalidName, "%s %+q contains a control character or a bidirectional override",
			field, name)
	default:
		return name, nil
	}
	return "", failure.WithField(field)
}

func isPadding(character rune) bool {
	return unicode.IsSpace(character) || strings.ContainsRune(paddingCharacters, character)
}

func isInvisible(character rune) bool {
	return character == blankBraille || unicode.In(character,
		unicode.White_Space, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}

// isForbiddenInName permits joiners and direction marks, which Persian names and emoji need.
func isForbiddenInName(character rune) bool {
	isOverride := character >= '\u202A' && character <= '\u202E'
	isIsolate := character >= '\u2066' && character <= '\u2069'
	return isOverride || isIsolate || unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp)
}
