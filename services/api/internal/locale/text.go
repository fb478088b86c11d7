package locale

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// Text is the subject and body of a mail, or the title and body of a push notification.
type Text struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

type catalog struct {
	SignInCode  Text       `json:"signInCode"`
	TrialEnding Text       `json:"trialEnding"`
	FriendNudge Text       `json:"friendNudge"`
	GroupNudge  Text       `json:"groupNudge"`
	Months      [12]string `json:"months"`
}

var (
	//go:embed messages/en.json
	englishJSON []byte
	//go:embed messages/ar.json
	arabicJSON []byte

	englishCatalog = mustParseCatalog(englishJSON)
	arabicCatalog  = mustParseCatalog(arabicJSON)
)

// FormatSignInCode returns the sign-in mail. code keeps its ASCII digits, which autofill recognises.
func (l Language) FormatSignInCode(code string) Text {
	return l.getCatalog().SignInCode.interpolate("{code}", code)
}

// FormatTrialEnding returns the trial reminder mail, with the date of endsAt in its own location.
func (l Language) FormatTrialEnding(endsAt time.Time) Text {
	messages := l.getCatalog()
	return messages.TrialEnding.interpolate(
		"{day}", message.NewPrinter(language.Make(string(l))).Sprint(endsAt.Day()),
		"{month}", messages.Months[endsAt.Month()-time.January],
	)
}

// FormatFriendNudge returns the push notification for a nudge from a friend.
func (l Language) FormatFriendNudge(senderName string) Text {
	return l.getCatalog().FriendNudge.interpolate("{sender}", isolateBidi(senderName))
}

// FormatGroupNudge returns the push notification for a nudge from a group member.
func (l Language) FormatGroupNudge(senderName, groupName string) Text {
	return l.getCatalog().GroupNudge.interpolate(
		"{sender}", isolateBidi(senderName),
		"{group}", isolateBidi(groupName),
	)
}

func (l Language) getCatalog() *catalog {
	if l == Arabic {
		return arabicCatalog
	}
	return englishCatalog
}

// interpolate substitutes in a single pass, so a value that contains a placeholder stays literal.
func (t Text) interpolate(placeholderValuePairs ...string) Text {
	replacer := strings.NewReplacer(placeholderValuePairs...)
	return Text{Title: replacer.Replace(t.Title), Body: replacer.Replace(t.Body)}
}

// isolateBidi wraps name in FSI and PDI, so that its direction cannot reorder the sentence.
func isolateBidi(name string) string {
	return "\u2068" + name + "\u2069"
}

func mustParseCatalog(source []byte) *catalog {
	var parsed catalog
	if err := json.Unmarshal(source, &parsed); err != nil {
		panic(fmt.Errorf("parse embedded message catalog: %w", err))
	}
	return &parsed
}
