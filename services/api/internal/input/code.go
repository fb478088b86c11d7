package input

import (
	"crypto/rand"
	"math/big"
	"regexp"
	"strings"

	"golang.org/x/text/width"
)

const (
	// shareAlphabet omits 0, O, 1, I and L, which are easily confused.
	shareAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

	signInCodeLength = 6
	friendCodeLength = 6
	inviteCodeLength = 8
)

var (
	inviteLinkPattern = regexp.MustCompile(`(?i)invite/(?:friend|group)/([a-z0-9]+)`)
	separatorPattern  = regexp.MustCompile(`[^A-Z0-9]`)
)

// GenerateSignInCode returns 6 random digits.
func GenerateSignInCode() string { return generateCode("0123456789", signInCodeLength) }

// GenerateFriendCode returns 6 random characters.
func GenerateFriendCode() string { return generateCode(shareAlphabet, friendCodeLength) }

// GenerateInviteCode returns 8 random characters.
func GenerateInviteCode() string { return generateCode(shareAlphabet, inviteCodeLength) }

// IsFriendCode reports whether a normalized code has the format of a friend code.
func IsFriendCode(code string) bool { return hasShareFormat(code, friendCodeLength) }

// IsInviteCode reports whether a normalized code has the format of a group's invite code.
func IsInviteCode(code string) bool { return hasShareFormat(code, inviteCodeLength) }

func hasShareFormat(code string, length int) bool {
	return len(code) == length && strings.Trim(code, shareAlphabet) == ""
}

func generateCode(alphabet string, length int) string {
	code := make([]byte, length)
	for index := range code {
		// rand.Reader never returns an error.
		position, _ := rand.Int(rand.Reader, big.NewInt(int64(len(alphabet))))
		code[index] = alphabet[position.Int64()]
	}
	return string(code)
}

// NormalizeCode extracts the code from an invite link, converts full-width characters and
// Arabic-Indic and Persian digits to ASCII, upper-cases letters and drops everything else.
func NormalizeCode(typed string) string {
	if match := inviteLinkPattern.FindStringSubmatch(typed); match != nil {
		typed = match[1]
	}
	return separatorPattern.ReplaceAllString(strings.ToUpper(convertToASCII(typed)), "")
}

// convertToASCII replaces full-width characters and Arabic-Indic and Persian digits, and keeps the rest.
func convertToASCII(typed string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		case character >= '۰' && character <= '۹':
			return '0' + character - '۰'
		default:
			return character
		}
	}, width.Fold.String(typed))
}
