package searchtext

// evaluateExpression computes a tsquery of &, | and parentheses, given as its space-separated tokens. It stops after
// an unmatched closing parenthesis and returns the tokens that follow.
func evaluateExpression(tokens []string, isTrue func(operand string) bool) (result bool, remaining []string) {
	anyEarlierAlternative, currentAlternative := false, true
	for len(tokens) > 0 {
		token := tokens[0]
		tokens = tokens[1:]
		switch token {
		case "&":
		case "|":
			anyEarlierAlternative, currentAlternative = anyEarlierAlternative || currentAlternative, true
		case "(":
			var group bool
			group, tokens = evaluateExpression(tokens, isTrue)
			currentAlternative = currentAlternative && group
		case ")":
			return anyEarlierAlternative || currentAlternative, tokens
		default:
			currentAlternative = currentAlternative && isTrue(token)
		}
	}
	return anyEarlierAlternative || currentAlternative, nil
}
